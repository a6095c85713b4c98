import type { Dependencies } from './dependencies';

export function createFunctions(dependencies: Dependencies) {
  return {};
}
