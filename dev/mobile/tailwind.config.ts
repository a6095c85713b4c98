export { default } from '@meercart/mobile/tailwind.config';
