export { BACKGROUND_WORK } from './application/BackgroundWork';
export { readSheetText } from './domain/names/readSheetText';
