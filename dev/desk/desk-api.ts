import { useMutation, useQueryClient } from '@tanstack/react-query';

/** Calls the desk's own back end: a GET, or a POST when there is a body. */
export async function askDesk<Reply>(
  path: string,
  body?: object,
): Promise<Reply> {
  const response = await fetch(`/desk-api/${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`The desk answered ${response.status}`);
  return (await response.json()) as Reply;
}

export interface DeskAction {
  run(action: () => Promise<unknown>): void;
  busy: boolean;
  failure: string | undefined;
}

/** Runs what a button does, and then has the whole desk look again. */
export function useDeskAction(): DeskAction {
  const queries = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onSettled: () => queries.invalidateQueries(),
  });
  return { run: mutate, busy: isPending, failure: error?.message };
}
