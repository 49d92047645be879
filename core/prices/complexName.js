// Words that describe one offer of a complex, and not the complex.
const OFFER =
  '무순위|임의\\s?공급|재공급|계약\\s?취소|취소분|조합원|잔여|불법\\s?행위|본\\s?청약|사전\\s?청약|추가\\s?(?:입주자|모집)|예비\\s?입주자|재공고|정정|입주자\\s?모집';
const BRACKETED_OFFER = new RegExp(`[([][^()[\\]]*(?:${OFFER})[^()[\\]]*[)\\]]`, 'g');
const TRAILING_OFFER = new RegExp(`(?:${OFFER}).*`);

/**
 * A name reduced to what two records of one complex share. Phases and blocks (2차, A3블록) stay,
 * since they tell neighbours apart. Empty if nothing is left, which matches no other name.
 */
export const complexNameKey = (name) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(BRACKETED_OFFER, '')
    .replace(TRAILING_OFFER, '')
    .replace(/아파트|오피스텔/g, '')
    .replace(/블럭|블록/g, 'bl')
    .replace(/[^가-힣a-z0-9]/g, '');
