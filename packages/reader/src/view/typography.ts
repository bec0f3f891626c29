import { pageColours, type Settings } from '../settings';

const MAX_LINE_EMS = 38;
const MIN_COLUMN_EMS = 19;
const EDGE = 10;
/** Below a scrolled chapter, for the app's button to the next one. */
const FOOT = 80;
const BLOCKS = `div, section, article, aside, main, nav, header, footer, figure, figcaption, table, p, pre, blockquote,
  ul, ol, li, dl, dt, dd, h1, h2, h3, h4, h5, h6`;
const FAMILIES = { serif: 'Literata, serif', sans: 'system-ui, Roboto, sans-serif' };

/** How a section's lines run, as its own CSS has it. */
export interface Writing {
  mode: string;
  direction: string;
}

export interface PageBox {
  vertical: boolean;
  columns: number;
  /** The padding at the left and right, and at the top and bottom. */
  side: number;
  edge: number;
  /** The length of a line, and the room for lines. */
  inline: number;
  block: number;
}

export function pageBox(settings: Settings, writing: Writing): PageBox {
  const { innerWidth: width, innerHeight: height } = window;
  const { fontSize, margin, flow } = settings;
  if (writing.mode.startsWith('vertical')) {
    const [inline, block] = [height - 2 * EDGE, width - 2 * margin];
    return { vertical: true, columns: 1, side: margin, edge: EDGE, inline, block };
  }
  const fitsTwo = width / 2 - 2 * margin >= MIN_COLUMN_EMS * fontSize;
  const columns = flow === 'pages' && width > height && fitsTwo ? 2 : 1;
  const side = Math.max(margin, Math.round((width / columns - MAX_LINE_EMS * fontSize) / 2));
  return {
    vertical: false,
    columns,
    side,
    edge: EDGE,
    inline: width / columns - 2 * side,
    block: height - 2 * EDGE,
  };
}

export function important(declarations: string): string {
  return declarations.replaceAll(';', ' !important;');
}

export function markStyles({ theme }: Settings): string {
  const { highlights, ink, link } = pageColours[theme];
  const colours = Object.entries(highlights).map(
    ([name, colour]) =>
      `mark[data-colour=${name}] { ${important(`background-color: ${colour}; color: ${ink};`)} }`,
  );
  return `${colours.join('\n')}
    mark[data-note=true] { text-decoration: underline dotted; text-underline-offset: 0.25em; }
    mark[data-hit] { ${important(`background-color: ${highlights.yellow}; color: ${ink};`)} outline: 2px solid ${link}; }`;
}

function colourStyles({ theme }: Settings): string {
  const { paper, ink, link, highlights } = pageColours[theme];
  // Line art is often black on nothing, so in the dark it keeps a sheet of paper behind it.
  const dark = `img, svg:not(:has(image)) { ${important(`background-color: ${pageColours.light.paper}; color: black;`)} }`;
  return `html { ${important(`color: ${ink}; background: ${paper};`)} }
    :where(html :not(svg *)), ::before, ::after, ::first-letter, ::first-line {
      ${important('color: inherit; background-color: transparent; -webkit-text-fill-color: currentcolor;')}
      ${important('text-shadow: none; border-color: color-mix(in srgb, currentcolor 45%, transparent);')}
    }
    :not(:empty, svg *) { ${important('background-image: none;')} }
    a[href] { ${important(`color: ${link};`)} }
    ::selection { background: ${highlights.blue}; }
    ${theme === 'dark' ? dark : ''}`;
}

function flowStyles({ flow }: Settings, { vertical, columns, side, edge, inline }: PageBox): string {
  if (flow === 'scroll') {
    const size = vertical ? 'height: 100vh; width: auto;' : 'width: 100vw; height: auto;';
    return `${size} columns: auto; overflow: ${vertical ? 'auto hidden' : 'hidden auto'}; overflow-anchor: none;
      touch-action: ${vertical ? 'pan-x' : 'pan-y'};`;
  }
  // The gap is both paddings, so one screen of columns is exactly one screen long.
  return `width: 100vw; height: 100vh; overflow: hidden; touch-action: none; column-fill: auto;
    columns: ${Math.floor(inline)}px ${columns}; column-gap: ${2 * (vertical ? edge : side)}px;`;
}

/**
 * The reader's styles for flowing text. They sit in a cascade layer, where a plain rule loses to
 * any of the book's and an important one beats all of them.
 */
export function typography(settings: Settings, writing: Writing | null, browserHyphenates: boolean): string {
  const { typeface, fontSize, lineHeight } = settings;
  const box = pageBox(settings, writing ?? { mode: '', direction: '' });
  const [width, height] = box.vertical ? [box.block, box.inline] : [box.inline, box.block];
  const hasFoot = settings.flow === 'scroll' && !box.vertical;
  const face = typeface === 'original' ? '' : important(`font-family: ${FAMILIES[typeface]};`);
  return `@layer reader {
    html {
      font-family: ${FAMILIES.serif};
      overflow-wrap: break-word;
      -webkit-tap-highlight-color: transparent;
      ${important(`font-size: ${fontSize}px; -webkit-text-size-adjust: none; text-size-adjust: none;
        box-sizing: border-box; margin: 0; border: 0; padding: ${box.edge}px ${box.side}px; position: static;
        min-width: 0; min-height: 0; max-width: none; max-height: none; display: block; scroll-behavior: auto;
        ${flowStyles(settings, box)}
        ${writing ? `writing-mode: ${writing.mode}; direction: ${writing.direction};` : ''}`)}
    }
    body {
      ${important(`margin: 0; padding: 0; width: auto; height: auto; min-width: 0; min-height: 0;
        max-width: none; max-height: none; overflow: visible; columns: auto; position: static; font-size: 1rem;`)}
    }
    body:not([data-picture]) { ${important(`padding-bottom: ${hasFoot ? FOOT : 0}px;`)} }
    body, body :not(pre, code, kbd, samp, pre *, code *, math, math *, svg *) { ${face} }
    body, p, li, dd, blockquote, div { ${important(`line-height: ${lineHeight};`)} }
    body { -webkit-hyphens: auto; hyphens: auto; }
    * { ${browserHyphenates ? '' : important('-webkit-hyphens: manual; hyphens: manual;')} }
    h1, h2, h3, h4, h5, h6 { line-height: 1.25; break-after: avoid; -webkit-hyphens: manual; hyphens: manual; }
    h1 { font-size: 1.6em; }
    h2 { font-size: 1.35em; }
    sup, sub { line-height: 0; }
    blockquote, figure { margin-inline: 1.2em; }
    a[href] { text-decoration-thickness: 1px; text-underline-offset: 0.15em; }
    pre { ${important('white-space: pre-wrap;')} }
    img, svg:not(svg *) {
      ${important(`max-width: min(100%, ${width}px); max-height: ${height - 4}px; object-fit: contain;
        break-inside: avoid; box-sizing: border-box;`)}
    }
    img { vertical-align: middle; }
    img[width][height] { height: auto; }
    :is(${BLOCKS}) {
      ${important(`min-inline-size: 0; max-inline-size: -webkit-fill-available; min-block-size: min-content; max-block-size: none;
        overflow: visible;`)}
    }
    :is(${BLOCKS}), td, th, code, pre * { ${important('text-wrap-mode: wrap;')} }
    table { ${important('table-layout: auto;')} }
    tr { break-inside: avoid; }
    font[size] { font-size: inherit; }
    [data-skipped], [data-continued]::before { ${important('display: none;')} }
    body[data-picture] { ${important(`block-size: ${box.block}px; align-content: center; text-align: center;`)} }
    body[data-picture] :not(svg *) { ${important('margin-block: 0; padding-block: 0;')} }
    [data-opens] { ${important('break-before: auto;')} }
    [data-opens=page] { ${important('margin-block-start: 0;')} }
    [data-continued] { ${important('padding-block-start: 0; border-block-start: 0;')} }
    [data-continued]:not(:has(> :is(p, div, section, ol, ul, blockquote))) { ${important('text-indent: 0;')} }
    [data-continued]::first-letter, [data-continued]::first-line {
      ${important('font: inherit; float: none; margin: 0; padding: 0; text-transform: inherit; initial-letter: normal;')}
    }
    li[data-continued]::marker { ${important('color: transparent;')} }
    ${colourStyles(settings)}
    ${markStyles(settings)}
  }`;
}
