export { LinkSheet } from './LinkSheet';
