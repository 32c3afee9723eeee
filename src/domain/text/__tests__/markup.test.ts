import { markup } from '../markup';

it('escapes inserted text', () => {
  expect(markup`<p>${`<b a="1">&'`}</p>`.source).toBe('<p>&#60;b a=&#34;1&#34;&#62;&#38;&#39;</p>');
});

it('inserts nested markup without escaping it again', () => {
  const items = ['a&b', 0].map(item => markup`<li>${item}</li>`);

  expect(markup`<ul>${items}</ul>`.source).toBe('<ul><li>a&#38;b</li><li>0</li></ul>');
});

it('inserts nothing for false and undefined', () => {
  expect(markup`<p>${false}${undefined}</p>`.source).toBe('<p></p>');
});
