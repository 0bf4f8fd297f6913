// This directory runs inside the preview's page. pageTools.ts bundles and injects it.
export { findLayoutDefects } from './layoutDefects';
export { applyTextScale, resetTextScale } from './textScale';
