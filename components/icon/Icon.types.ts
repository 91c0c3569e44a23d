import type { ColorName } from "../../constants/colors";
import type { IconName } from "./icon-symbols";

export type IconProps = { name: IconName; size?: number; color?: ColorName };
