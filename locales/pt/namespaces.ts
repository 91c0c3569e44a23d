export { common } from "./common";
export { grammar } from "./grammar";
export { reminder } from "./reminder";
export { widgets } from "./widgets";
export { morphology } from "./morphology";
export { search } from "./search";
export { word } from "./word";
