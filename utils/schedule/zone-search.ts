import timeZones from '@vvo/tzdb/raw-time-zones.json';
import { deburr, once, sortBy, uniqBy } from 'es-toolkit';

const MAX_RESULTS = 20;

export interface ZoneOption {
  name: string;
  description: string;
}

function normalizeText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[\s_/,]+/g, ' ')
    .trim();
}

/** The list groups zones with equal rules. A group's cities find only its main zone. */
const getSearchIndex = once(() => {
  const entries = timeZones.flatMap(({ name, group, alternativeName, ...place }) => [
    {
      name,
      description: `${alternativeName}, ${place.countryName}`,
      keywords: [alternativeName, place.abbreviation, place.countryName, ...place.mainCities],
    },
    ...group
      .filter((alias) => alias.includes('/'))
      .map((alias) => ({ name: alias, description: alternativeName, keywords: [] })),
  ]);
  const utcEntry = { name: 'UTC', description: 'Coordinated Universal Time', keywords: ['GMT'] };
  const mainZonesFirst = sortBy([utcEntry, ...entries], [(entry) => entry.keywords.length === 0]);
  return uniqBy(mainZonesFirst, (entry) => entry.name).map(({ name, description, keywords }) => ({
    option: { name, description },
    nameText: ` ${normalizeText(name)}`,
    fullText: ` ${normalizeText([name, ...keywords].join(' '))}`,
  }));
});

/** Finds zones by the start of any word in their name, cities, country or abbreviation. */
export function searchZones(query: string): ZoneOption[] {
  const words = normalizeText(query).split(' ');
  const containsWords = (text: string) => words.every((word) => text.includes(` ${word}`));
  const matches = getSearchIndex().filter((entry) => containsWords(entry.fullText));
  return sortBy(matches, [(entry) => !containsWords(entry.nameText)])
    .slice(0, MAX_RESULTS)
    .map((entry) => entry.option);
}
