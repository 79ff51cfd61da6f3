export { BACKGROUND_WORK } from './application/BackgroundWork';
