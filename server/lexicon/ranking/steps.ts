import { reverseStep } from "../../reverse/indexing/reverse-step";
import { relationsStep } from "../relations/relations-step";
import { detailsStep } from "./details-step";
import { expressionTermsStep } from "./expression-terms-step";
import { externalWordsStep } from "./external-words-step";
import { formsStep } from "./forms-step";
import type { RankingStep } from "./ranking-step";
import { rhymesStep } from "./rhymes-step";

export const RANKING_STEPS: RankingStep[] = [
  formsStep,
  expressionTermsStep,
  detailsStep,
  rhymesStep,
  relationsStep,
  reverseStep,
  externalWordsStep,
];
