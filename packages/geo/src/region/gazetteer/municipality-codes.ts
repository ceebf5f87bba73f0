import { AreaIndex } from '../area-index';
import { commonest, groupBy } from '../collections';
import type { Findings } from '../findings';
import { nameKey } from './spellings';

const votersPerMunicipality = 500;

/**
 * Gives a town to the addresses that have a municipality's number: the border
 * around most of them, else the post office of most. Any other post office stays
 * as their district, since people write it in place of the town.
 */
export function nameMunicipalityCodes({ addresses, borders }: Findings): void {
  const areas = new AreaIndex(borders, ({ border }) => border);
  const coded = addresses.filter(({ municipalityCode }) => municipalityCode);
  for (const members of groupBy(coded, one => one.municipalityCode).values()) {
    const step = Math.ceil(members.length / votersPerMunicipality);
    const voters = members.filter((_, index) => index % step === 0);
    const enclosing = voters
      .map(voter => areas.at(voter)?.name)
      .filter(Boolean);
    const town = commonest(
      enclosing.length > voters.length / 2
        ? enclosing
        : voters.map(({ district }) => district),
    );
    const ownOffices = new Set(
      voters
        .map(({ district }) => district)
        .filter(office => office && town && nameKey(office) === nameKey(town)),
    );
    for (const member of members) {
      member.town = town;
      if (ownOffices.has(member.district)) member.district = undefined;
    }
  }
}
