import { distinct, groupedBy, pointsShare, shortTypeName, sizeOf } from '@aptcal/core';
import { useWords } from '../../hooks/useWords';
import { Column, Note } from '../common';

/** How much goes by points and how much by lot: of `unitType`, or of each size. Nothing if unknown. */
export function PointsShare({ complex, unitType }) {
  const { t } = useWords();
  const areas = unitType ? [unitType.areaM2] : complex.rules.floorAreas;
  const byPoints = groupedBy(areas, (area) => pointsShare(complex, area)?.points);
  byPoints.delete(undefined);
  if (byPoints.size === 0) return null;
  const nameOf = (alike) =>
    unitType ? shortTypeName(unitType) : `${distinct(alike.map(sizeOf)).join(', ')} m²`;
  return (
    <Column $gap="none">
      {Array.from(byPoints, ([points, alike]) => (
        <Note key={points}>
          {t(points === 0 ? 'details.results.allByLot' : 'details.results.share', {
            name: nameOf(alike),
            ...pointsShare(complex, alike[0]),
          })}
        </Note>
      ))}
    </Column>
  );
}
