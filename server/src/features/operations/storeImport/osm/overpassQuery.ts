import { ARAB_CUISINES, ARAB_DISHES, UNCERTAIN_CUISINES } from './cuisines.ts';

/** The query for the places of a city that an import lists or offers for review. The console shows it. */
export function buildOverpassQuery(cityName: string): string {
  const name = JSON.stringify(cityName.trim());
  const cuisines = [...Object.values(ARAB_CUISINES), ...Object.values(ARAB_DISHES), UNCERTAIN_CUISINES].join('|');
  return `[out:json][timeout:180];
(
  area["name"=${name}]["boundary"];
  area["name:en"=${name}]["boundary"];
  area["name:ar"=${name}]["boundary"];
)->.city;
(
  nwr(area.city)["amenity"]["name"];
  nwr(area.city)["shop"]["name"];
  nwr(area.city)["office"]["name"];
  nwr(area.city)["craft"]["name"];
  nwr(area.city)["healthcare"]["name"];
)->.places;
(
  nwr.places["cuisine"~"${cuisines}",i];
  nwr.places["origin"~"${cuisines}",i];
  nwr.places["religion"="muslim"];
  nwr.places["language:ar"];
  nwr.places["diet:halal"~"yes|only|limited"];
  nwr.places["name:ar"];
  nwr.places["name"~"ا|ل|م|halal|^(al|el|abu)[ -]",i];
);
out center;`;
}
