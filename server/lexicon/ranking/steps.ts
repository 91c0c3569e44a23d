import { externalWordsStep } from "./external-words-step";
import { formsStep } from "./forms-step";
import type { RankingStep } from "./ranking-step";

export const RANKING_STEPS: RankingStep[] = [formsStep, externalWordsStep];
