import { lightTheme } from '../../theme';
import { splitName } from './splitName';
import { nameWithin, textWidth } from './textRoom';

test.each([
  ['온새미로 국제도시 파크뷰 A2', ' A2'],
  ['온새미로 국제도시 C3블록(본청약)', ' C3블록(본청약)'],
  ['온새미로지구S-5블록 공공분양 잔여세대 추가 모집', 'S-5블록…'],
  ['온새미로 센트럴 파크뷰 12단지', ' 12단지'],
  ['온새미로 국제도시 센트럴 리버파크', ' 리버파크'],
])('%s keeps "%s"', (name, ending) => {
  expect(splitName(name).ending).toBe(ending);
});

test('two blocks of one project stay apart in a lane with little room', () => {
  const face = lightTheme.type.tiny;
  const room = textWidth('온새미로… A1블록', face);
  const cut = (block) => nameWithin(`온새미로 국제도시 파크뷰 ${block}블록`, room, face);
  expect([cut('A1'), cut('A2')]).toEqual(['온새미로… A1블록', '온새미로… A2블록']);
});
