import { giveUp } from '../../dev/services/give-up';
import { postgresAdvice } from '../../dev/services/postgres';

export default async function checkDatabase() {
  const advice = await postgresAdvice();
  if (advice) giveUp(advice);
}
