export { mlKitTextReader as textReader } from '@meercart/mobile/src/services/text-reader';
