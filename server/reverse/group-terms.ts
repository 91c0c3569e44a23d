import { getSearchKey } from "../../contract/text";
import { GROUP_NAMES } from "../lexicon/relations/group-words";

/** The terms that name a group of people. */
export const GROUP_TERMS = new Set(Array.from(GROUP_NAMES, getSearchKey));
