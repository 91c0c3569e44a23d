export { common } from "./common";
export { grammar } from "./grammar";
