import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findLinkInPage } from './announcementLink.js';

const PAGE = 'https://www.applyhome.co.kr/ai/aia/detail.do';
const href = (file, and = '&amp;') =>
  ['getAtchmnfl.do?houseManageNo=7', 'pblancNo=7', `atchmnflSn=${file}`].join(and);

function fileIn(html) {
  const link = findLinkInPage(html, PAGE, '7');
  return link && new URL(link).searchParams.get('atchmnflSn');
}

for (const [name, html] of Object.entries({
  'with bare ampersands': `<a href="${href(1, '&')}">모집공고문</a>`,
  'with numbered entities': `<a href="${href(1, '&#38;')}">모집공고문</a>`,
  'in capitals and single quotes': `<A HREF='${href(1)}'>모집공고문</A>`,
  'beside an attribute that holds a bracket': `<a onclick="return a > b" href="${href(1)}">공고</a>`,
  'whose label is a picture': `<a href="${href(1)}"><img alt="모집공고문"></a>`,
  'among tags that are never closed': `<div><ul><li><p><a href="${href(1)}"><b>공고</a><li></div>`,
  'after an anchor with no address': `<a name="top">공고</a><a href="${href(1)}">공고</a>`,
  'after one that is commented out': `<!-- <a href="${href(2)}">정정공고</a> --><a href="${href(1)}">공고</a>`,
})) {
  test(`finds a link ${name}`, () => assert.equal(fileIn(html), '1'));
}

test('a page with no such link gives none', () => {
  assert.equal(fileIn(`<a href="${href(1)}">안내문</a>`), null);
  assert.equal(fileIn(''), null);
});
