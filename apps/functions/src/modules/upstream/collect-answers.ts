import { setTimeout as sleep } from 'node:timers/promises';
import type { PublicSource } from '../catalogue/source-record';
import type { Outcome, Question } from './upstream';

/** How much longer a slow source gets once there is something to show. */
export const GRACE_PERIOD = 1500;

export interface Failure {
  source: PublicSource;
  isAddressLimit: boolean;
}

export interface Answers<Value> {
  values: Value[];
  failures: Failure[];
}

/**
 * Waits for every question, but only briefly once `isEnough`. A source that is
 * left behind counts as failed, and still fills the catalogue when it answers.
 */
export async function collectAnswers<Value>(
  questions: Question<Value>[],
  isEnough: (values: Value[]) => boolean,
): Promise<Answers<Value>> {
  const outcomes = new Map<Question<Value>, Outcome<Value>>();
  const soFar = (): Answers<Value> => {
    const answers: Answers<Value> = { values: [], failures: [] };
    for (const question of questions) {
      const outcome = outcomes.get(question);
      if (outcome?.ok) answers.values.push(outcome.value);
      else {
        const isAddressLimit = outcome?.reason === 'address_limit';
        answers.failures.push({ source: question.source, isAddressLimit });
      }
    }
    return answers;
  };
  const pending = () =>
    questions
      .filter((question) => !outcomes.has(question))
      .map(async (question) => outcomes.set(question, await question.outcome));

  while (outcomes.size < questions.length) {
    if (isEnough(soFar().values)) {
      await Promise.race([Promise.all(pending()), sleep(GRACE_PERIOD)]);
      break;
    }
    await Promise.race(pending());
  }
  return soFar();
}
