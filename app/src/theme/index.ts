export { type ColorName, colors, faded } from './colors';
export { layout } from './layout';
export { motion } from './motion';
export { radius } from './radius';
export { space, type SpaceName } from './space';
export { fonts, type TextVariant, typography } from './typography';
