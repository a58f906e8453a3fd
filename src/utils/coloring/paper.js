/** Side of the square page in page units. One unit is one line art pixel. */
export const PAGE_SIZE = 1024;
export const PAGE_RECT = { x: 0, y: 0, width: PAGE_SIZE, height: PAGE_SIZE };

export const PAPER_COLOR = '#FFFFFF';
