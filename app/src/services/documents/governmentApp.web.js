import { openWebLink } from '../webLinks';

/** A browser cannot tell whether an app is installed, so it gets 정부24's page for the 등본 and 초본. */
export const openGovernmentApp = () =>
  openWebLink('https://www.gov.kr/mw/AA020InfoCappView.do?CappBizCD=13100000015');
