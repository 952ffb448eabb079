import { isDeletionConfirmed } from './isDeletionConfirmed';

test.each([
  ['DELETE', 'DELETE'],
  [' Delete ', 'DELETE'],
  ['delete', 'УДАЛИТЬ'],
  ['удалить', 'УДАЛИТЬ'],
  ['löschen', 'LÖSCHEN'],
  ['sil', 'SİL'],
  ['ｄｅｌｅｔｅ', '削除'],
  ['\u200Fحذف', 'حذف'],
])('accepts %j when the translated keyword is %s', (text, translatedKeyword) => {
  expect(isDeletionConfirmed(text, translatedKeyword)).toBe(true);
});

test.each(['', 'DELET', 'do not delete'])('rejects %j', (text) => {
  expect(isDeletionConfirmed(text, 'DELETE')).toBe(false);
});
