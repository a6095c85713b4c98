import type { PublicSource } from '../catalogue/source-record';
import type { Outcome, Question } from './upstream';

export interface Failure {
  source: PublicSource;
  isAddressLimit: boolean;
}

export interface Answers<Value> {
  values: Value[];
  failures: Failure[];
}

/**
 * Waits for every question, but not for a slow source once `isEnough`. A source
 * that is left behind counts as failed, and still fills the catalogue when it answers.
 */
export async function collectAnswers<Value>(
  questions: Question<Value>[],
  isEnough: (values: Value[]) => boolean,
): Promise<Answers<Value>> {
  const outcomes = new Map<Question<Value>, Outcome<Value>>();
  const open = () => questions.filter((question) => !outcomes.has(question));
  const settle = async (question: Question<Value>) =>
    outcomes.set(question, await question.outcome);

  while (
    open().length > 0 &&
    !isEnough(answersSoFar(questions, outcomes).values)
  ) {
    await Promise.race(open().map(settle));
  }
  await Promise.all(
    open().map((question) => Promise.race([settle(question), question.slow])),
  );
  return answersSoFar(questions, outcomes);
}

function answersSoFar<Value>(
  questions: Question<Value>[],
  outcomes: Map<Question<Value>, Outcome<Value>>,
): Answers<Value> {
  const answers: Answers<Value> = { values: [], failures: [] };
  for (const question of questions) {
    const outcome = outcomes.get(question);
    if (outcome?.ok) {
      answers.values.push(outcome.value);
    } else {
      const isAddressLimit = outcome?.reason === 'address_limit';
      answers.failures.push({ source: question.source, isAddressLimit });
    }
  }
  return answers;
}
