export const placeLabel = ({ region, district }) => `${region} ${district}`.trim();

/** "서울 서초구 · Private apartment" */
export const placeAndType = (t, complex) =>
  `${placeLabel(complex)} · ${t(`schedule.housingType.${complex.housingType}`)}`;
