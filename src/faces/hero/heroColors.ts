export const INK_COLOR = '#12121A';
export const BURST_COLOR = '#FFE03D';
