import { foldText } from "@/lib/text";

import type { Participant } from "./types";

/** From shortest to longest: "Ana", "Ana S.", "Ana Souza", "Ana Maria Souza". */
function getNameForms(name: string): string[] {
  const [firstWord = name, ...otherWords] = name.split(" ");
  const lastWord = otherWords.at(-1);
  if (lastWord === undefined) return [name];
  const [initial] = lastWord.match(/^\p{L}(?=\p{L})/u) ?? [];
  return [
    firstWord,
    initial ? `${firstWord} ${initial}.` : `${firstWord} ${lastWord}`,
    `${firstWord} ${lastWord}`,
    name,
  ];
}

function getFormKey(form: string): string {
  return foldText(form).replace(/\.$/, "");
}

/** Maps each player's id to the shortest form of their name that could not mean another player. */
export function getShortNames(players: readonly Pick<Participant, "id" | "name" | "isRemoved">[]): Map<string, string> {
  const playerCountsByKey = new Map<string, number>();
  for (const { name } of players) {
    for (const key of new Set(getNameForms(name).map(getFormKey))) {
      playerCountsByKey.set(key, (playerCountsByKey.get(key) ?? 0) + 1);
    }
  }
  const findShortName = (name: string): string =>
    getNameForms(name).find((form) => playerCountsByKey.get(getFormKey(form)) === 1) ?? name;
  return new Map(players.map(({ id, name, isRemoved }) => [id, isRemoved ? name : findShortName(name)]));
}
