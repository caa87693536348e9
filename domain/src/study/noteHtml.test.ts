import { renderNoteHtml } from './noteHtml';

it.each([
  ['# Signs', '<h2>Signs</h2>'],
  ['! Count the pulse', '<p class="tip">Count the pulse</p>'],
  ['Below **60**', '<p>Below <strong>60</strong></p>'],
  ['- Nausea', '<p class="item"><span class="marker">•</span><span>Nausea</span></p>'],
  ['7. Report', '<p class="item"><span class="marker">7.</span><span>Report</span></p>'],
  ['One\r\n\r\nTwo', '<p>One</p><p>Two</p>'],
])('renders %j', (text, expectedHtml) => {
  expect(renderNoteHtml(text)).toBe(expectedHtml);
});

it.each(['-20 °C', '7.35 to 7.45', '2 * 3 * 4'])('leaves the value %j as it is', text => {
  expect(renderNoteHtml(text)).toBe(`<p>${text}</p>`);
});

it.each(['', '# ', '- ', '! '])('escapes HTML after the marker %j', marker => {
  expect(renderNoteHtml(`${marker}<img src="x"> K < 3.5 & falling`)).toContain(
    '&lt;img src=&quot;x&quot;&gt; K &lt; 3.5 &amp; falling',
  );
});
