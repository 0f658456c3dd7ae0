export interface BoardColors {
  lightSquare: string;
  darkSquare: string;
  lightLastMove: string;
  darkLastMove: string;
  selection: string;
}

export const DEFAULT_BOARD_COLORS: BoardColors = {
  lightSquare: '#ECE7D5',
  darkSquare: '#7F9F80',
  lightLastMove: '#E9E391',
  darkLastMove: '#B4B95F',
  selection: '#F2CF5B',
};
