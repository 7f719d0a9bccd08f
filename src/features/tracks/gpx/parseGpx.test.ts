import { parseGpx } from './parseGpx';

const POINT = '<trkpt lat="46" lon="8"/>';

function parseText(text, options) {
  return parseGpx(Buffer.from(text), options);
}

function createTrackXml(pointsXml, name = 'Walk') {
  return `<gpx version="1.1"><trk><name>${name}</name><trkseg>${pointsXml}</trkseg></trk></gpx>`;
}

async function parsePoint(childrenXml) {
  const gpx = await parseText(createTrackXml(`<trkpt lat="46" lon="8">${childrenXml}</trkpt>`));
  return gpx.tracks[0].segments[0][0];
}

describe('content', () => {
  it('reads a track that follows a UTF-8 byte order mark', async () => {
    const gpx = await parseText(
      `\ufeff<?xml version="1.0"?>${createTrackXml(POINT, 'M&#252;hle')}`,
    );

    expect(gpx.tracks).toEqual([
      {
        name: 'Mühle',
        segments: [[{ lat: 46, lon: 8, ele: null, timestampMillis: null, speedMs: null }]],
      },
    ]);
  });

  it.each([
    ['ISO-8859-1', text => Buffer.from(text, 'latin1')],
    ['UTF-16', text => Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['UTF-16', text => Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
  ])('decodes a file declared as %s', async (encoding, encode) => {
    const text = `<?xml version="1.0" encoding="${encoding}"?>${createTrackXml(POINT, 'Säntis')}`;

    expect((await parseGpx(encode(text))).tracks[0].name).toBe('Säntis');
  });

  it('reads a file that starts with a blank line', async () => {
    const gpx = await parseText(`\r\n<?xml version="1.0"?>${createTrackXml(POINT)}`);

    expect(gpx.tracks[0].name).toBe('Walk');
  });

  it('keeps a numeric name as text', async () => {
    const gpx = await parseText(
      '<gpx version="1.1"><wpt lat="46" lon="8"><name>007</name></wpt></gpx>',
    );

    expect(gpx.waypoints[0].name).toBe('007');
  });

  it('joins the text and CDATA of a name', async () => {
    const gpx = await parseText(
      createTrackXml(POINT, ' Tea <![CDATA[& <Cake>]]> <!-- note -->Hut\n'),
    );

    expect(gpx.tracks[0].name).toBe('Tea & <Cake> Hut');
  });

  it('reads a file with a DOCTYPE, a style sheet and comments around the root', async () => {
    const gpx = await parseText(
      `<?xml version='1.0' standalone='no' ?>\n<?xml-stylesheet href="a.xsl"?><!DOCTYPE gpx SYSTEM "gpx.dtd">` +
        `<!-- a & b -->${createTrackXml(POINT)}<!-- end -->\n`,
    );

    expect(gpx.tracks[0].name).toBe('Walk');
  });

  it('decodes the predefined entities and character references', async () => {
    const gpx = await parseText(
      createTrackXml(POINT, '[&lt;&gt; &amp;amp; &quot;&apos;] &#228;&#x1F3D4;'),
    );

    expect(gpx.tracks[0].name).toBe(`[<> &amp; "'] ä🏔`);
  });

  it('reads a route with its elevations', async () => {
    const gpx = await parseText(
      '<gpx><rte><name>Ridge</name><rtept lat="1" lon="2"><ele>30.5</ele></rtept></rte></gpx>',
    );

    expect(gpx.routes).toMatchObject([{ name: 'Ridge', points: [{ lat: 1, lon: 2, ele: 30.5 }] }]);
  });

  it('ignores namespace prefixes', async () => {
    const gpx = await parseText(
      '<g:gpx xmlns:g="urn:gpx"><g:wpt lat="1" lon="2"><g:ele>3</g:ele></g:wpt></g:gpx>',
    );

    expect(gpx.waypoints).toMatchObject([{ lat: 1, lon: 2, ele: 3 }]);
  });

  it('leaves out segments without points', async () => {
    const gpx = await parseText(createTrackXml(`</trkseg><trkseg>${POINT}`));

    expect(gpx.tracks[0].segments).toHaveLength(1);
  });

  it.each([
    '<speed>1.5</speed>',
    '<extensions><a:Data><a:hr>90</a:hr><a:speed>1.5</a:speed></a:Data></extensions>',
  ])('reads the speed in %s', async xml => {
    expect((await parsePoint(xml)).speedMs).toBe(1.5);
  });

  it('does not take an element inside extensions for a value of the point', async () => {
    expect((await parsePoint('<ele>5</ele><extensions><a:ele>9</a:ele></extensions>')).ele).toBe(5);
  });

  it.each(['<ele/>', '<ele> </ele>', '<ele>NaN</ele>', '<ele>1e25</ele>', '<ele>-32768</ele>'])(
    'reads %s as a missing elevation',
    async xml => {
      expect((await parsePoint(xml)).ele).toBeNull();
    },
  );

  it.each([
    '2026-09-06T09:10:00Z',
    '2026-09-06T09:10:00',
    '2026-09-06 09:10:00 UTC',
    '2026-09-06T09:10Z',
    '2026-09-06T12:10:00+03:00',
    '2026-09-06T05:40:00.0000000-0330',
    '20260906T091000Z',
  ])('reads the time %s', async text => {
    expect((await parsePoint(`<time>${text}</time>`)).timestampMillis).toBe(
      Date.UTC(2026, 8, 6, 9, 10),
    );
  });

  it('keeps tracks, segments and routes apart across batches', async () => {
    const segment = `<trkseg>${POINT.repeat(900)}</trkseg>`;
    const route = `<rte>${'<rtept lat="1" lon="2"/>'.repeat(1500)}</rte>`;

    const gpx = await parseText(
      `<gpx>${route}${route}<trk>${segment}${segment}</trk><trk>${segment}</trk></gpx>`,
    );

    expect(gpx.tracks.map(track => track.segments.map(points => points.length))).toEqual([
      [900, 900],
      [900],
    ]);
    expect(gpx.routes.map(({ points }) => points.length)).toEqual([1500, 1500]);
  });
});

describe('unreadable files', () => {
  it.each([
    ['an empty file', '', 'notXml'],
    ['a ZIP archive', 'PK\u0003\u0004', 'notXml'],
    ['KML', '<kml><Document/></kml>', 'notGpx'],
    ['a wrong end tag', '<gpx><trk></rte></gpx>', 'malformedAtLine'],
    [
      'a wrong end tag inside extensions',
      '<gpx><extensions><a></b></extensions></gpx>',
      'malformedAtLine',
    ],
    ['a bare ampersand', createTrackXml(POINT, 'Tea & Cake'), 'malformedAtLine'],
    ['a repeated attribute', createTrackXml('<trkpt lat="1" lat="2" lon="3"/>'), 'malformedAtLine'],
    ['an unquoted attribute', createTrackXml('<trkpt lat=1 lon=3/>'), 'malformedAtLine'],
    [
      'an unclosed comment that would hide points',
      createTrackXml(`<!-- a ${POINT}<!-- b -->`),
      'malformedAtLine',
    ],
    ['an undefined entity', createTrackXml(POINT, 'Tea&nbsp;Hut'), 'malformedAtLine'],
    ['a bare ampersand in an attribute', '<gpx><link href="?a=1&b=2"/></gpx>', 'malformedAtLine'],
    ['an undefined entity in an attribute', '<gpx creator="&copy;"/>', 'malformedAtLine'],
    ['a control character', createTrackXml(POINT, 'A\u0001B'), 'malformedAtLine'],
    ['a reference to a forbidden character', createTrackXml(POINT, '&#0;'), 'malformedAtLine'],
    ['a reference to a surrogate', createTrackXml(POINT, '&#xD800;'), 'malformedAtLine'],
    ['a CDATA terminator in text', createTrackXml(POINT, 'A ]]> B'), 'malformedAtLine'],
    ['CDATA outside the root', '<![CDATA[]]><gpx/>', 'malformedAtLine'],
    ['two hyphens in a comment', '<gpx><!-- a -- b --></gpx>', 'malformedAtLine'],
    ['an XML declaration inside the root', '<gpx><?xml version="1.0"?></gpx>', 'malformedAtLine'],
    ['a DOCTYPE inside the root', '<gpx><!DOCTYPE gpx></gpx>', 'malformedAtLine'],
    ['a second root', '<gpx/><gpx/>', 'malformedAtLine'],
    ['text after the root', '<gpx/>text', 'malformedAtLine'],
    [
      'an entity definition',
      '<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;">]><gpx>&b;</gpx>',
      'entities',
    ],
    ['extreme nesting', `<gpx>${'<a>'.repeat(100_000)}`, 'nesting'],
    ['a point without a longitude', createTrackXml('<trkpt lat="46"/>'), 'missingPosition'],
    ['a latitude beyond the pole', createTrackXml('<trkpt lat="91" lon="8"/>'), 'invalidPosition'],
    ['a decimal comma', '<gpx><wpt lat="1" lon="2"><ele>1,204</ele></wpt></gpx>', 'invalidNumber'],
    [
      'an ambiguous date',
      '<gpx><wpt lat="1" lon="2"><time>03/04/2026</time></wpt></gpx>',
      'invalidTime',
    ],
    [
      'a day that does not exist',
      '<gpx><wpt lat="1" lon="2"><time>2026-02-30T10:00:00Z</time></wpt></gpx>',
      'invalidTime',
    ],
  ])('rejects %s', async (_, text, reason) => {
    await expect(parseText(text)).rejects.toMatchObject({ reason });
  });

  it('rejects every truncation as truncated', async () => {
    const text = `<?xml version="1.0"?><!-- <a> -->${createTrackXml(POINT, 'A &amp; <![CDATA[<b>]]>')}`;

    for (let length = 1; length < text.length; length += 1) {
      await expect(parseText(text.slice(0, length))).rejects.toMatchObject({ reason: 'truncated' });
    }
  });

  it('names the line of a syntax error', async () => {
    await expect(parseText('<gpx>\r\n<trk>\r\n  </rte></gpx>')).rejects.toMatchObject({
      value: '3',
    });
  });

  it('rejects bytes that are not in the declared encoding', async () => {
    const bytes = Buffer.from(createTrackXml(POINT, 'Säntis'), 'latin1');

    await expect(parseGpx(bytes)).rejects.toMatchObject({ reason: 'encoding', value: 'UTF-8' });
  });

  it('rejects more than 20 MB', async () => {
    await expect(parseGpx(new Uint8Array(20 * 1024 * 1024 + 1))).rejects.toMatchObject({
      reason: 'tooLarge',
    });
  });
});

describe('long files', () => {
  const text = createTrackXml(POINT.repeat(3000));

  it('reports progress that rises to 1', async () => {
    const fractions = [];

    await parseText(text, { onProgress: fraction => fractions.push(fraction) });

    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it('stops at the batch in which the signal aborts', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    await expect(parseText(text, { signal: controller.signal, onProgress })).rejects.toMatchObject({
      name: 'AbortError',
    });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
