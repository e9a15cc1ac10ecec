export const dotted = (
  ...parts: (string | null | undefined | false)[]
): string => parts.filter(Boolean).join(' · ');

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

export function initials(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => [...word][0] ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}
