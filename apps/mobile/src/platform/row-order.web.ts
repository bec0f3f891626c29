const SETTLE_MS = 80;
const timers = new Map<string, ReturnType<typeof setTimeout>>();

function sortRows(listId: string): void {
  timers.delete(listId);
  const rows = [...(document.getElementById(listId)?.querySelectorAll('[data-testid=list-row]') ?? [])]
    .flatMap(({ parentElement }) => parentElement ?? [])
    .filter(({ offsetParent }) => offsetParent);
  const sorted = [...rows].sort((a, b) => a.offsetTop - b.offsetTop || a.offsetLeft - b.offsetLeft);
  if (sorted.every((row, index) => row === rows[index])) return;

  // Moving an element takes the focus from it, so the others are arranged around that one.
  const fixed = Math.max(
    0,
    sorted.findIndex((row) => row.contains(document.activeElement)),
  );
  sorted[fixed]?.before(...sorted.slice(0, fixed));
  sorted[fixed]?.after(...sorted.slice(fixed + 1));
}

/** A list moves recycled rows by position alone, but Tab and screen readers follow the document's order. */
export function keepRowOrder(listId: string): void {
  clearTimeout(timers.get(listId));
  timers.set(listId, setTimeout(sortRows, SETTLE_MS, listId));
}

// Tab may come before the list has settled.
addEventListener('keydown', ({ key }) => key === 'Tab' && [...timers.keys()].forEach(sortRows), true);
