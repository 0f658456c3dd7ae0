// Writes the move sequences of the dev menu's sample games: book openings, then a one-ply search.
import { writeFileSync } from 'node:fs';

import { Chess, type Move, type Square } from 'chess.js';

import { listPieces } from '../src/domain/game/fen';
import { getSquareCell } from '../src/graphics/boardGeometry';
import { createRandom, type Random } from '../test/generators/random';

const OUTPUT_PATH = 'dev/sample-data/sampleMoves.generated.json';
const MAX_PLY_COUNT = 110;
const PIECE_VALUES = { p: 100, n: 300, b: 310, r: 500, q: 900, k: 10_000 };
const OPENING_LINES = [
  'e4 e5 Nf3 Nc6 Bc4 Bc5 c3 Nf6 d3 d6 O-O a6 a4 Ba7 Re1 O-O h3 h6 Nbd2 Be6',
  'e4 e5 Nf3 Nc6 Bc4 Nf6 d3 Be7 O-O O-O Re1 d6 c3 Na5 Bb5 a6 Ba4 b5 Bc2 c5',
  'e4 e5 Nf3 Nc6 Bc4 Bc5 b4 Bxb4 c3 Ba5 d4 d6 O-O Bb6',
  'e4 e5 Nf3 Nc6 Bb5 a6 Ba4 Nf6 O-O Be7 Re1 b5 Bb3 d6 c3 O-O h3 Na5 Bc2 c5 d4 Qc7',
  'e4 c5 Nf3 d6 d4 cxd4 Nxd4 Nf6 Nc3 a6 Be2 e5 Nb3 Be7 O-O O-O Be3 Be6',
  'e4 c5 c3 Nf6 e5 Nd5 d4 cxd4 Nf3 Nc6 cxd4 d6 Bc4 e6 O-O Be7',
  'e4 c6 d4 d5 e5 Bf5 Nf3 e6 Be2 Nd7 O-O Ne7 Nbd2 h6',
  'e4 e6 d4 d5 Nd2 Nf6 e5 Nfd7 Bd3 c5 c3 Nc6 Ne2 cxd4 cxd4 f6 exf6 Nxf6',
  'd4 d5 c4 e6 Nc3 Nf6 Bg5 Be7 e3 O-O Nf3 h6 Bh4 b6 Be2 Bb7',
  'd4 Nf6 c4 g6 Nc3 Bg7 e4 d6 Nf3 O-O Be2 e5 O-O Nc6 d5 Ne7',
  'd4 d5 Nf3 Nf6 Bf4 c5 e3 Nc6 c3 e6 Nbd2 Bd6 Bg3 O-O Bd3 b6',
  'c4 e5 Nc3 Nf6 Nf3 Nc6 g3 d5 cxd5 Nxd5 Bg2 Nb6 O-O Be7 d3 O-O',
];

function getCenterDistance(square: Square): number {
  const { column, row } = getSquareCell(square);
  return Math.abs(column - 3.5) + Math.abs(row - 3.5);
}

/** Returns the most material that the opponent wins with one capture after `move`. */
function getExposedValue(move: Move): number {
  const chess = new Chess(move.after);
  const losses = listPieces(move.after)
    .filter(({ color, type }) => color === move.color && type !== 'k')
    .flatMap(({ square, type }) =>
      chess.attackers(square, chess.turn()).map((attackerSquare) => {
        const attackerValue = PIECE_VALUES[chess.get(attackerSquare)?.type ?? 'k'];
        return PIECE_VALUES[type] - (chess.isAttacked(square, move.color) ? attackerValue : 0);
      }),
    );
  return Math.max(0, ...losses);
}

function scoreMove(move: Move, random: Random): number {
  const capturedValue = move.captured ? PIECE_VALUES[move.captured] : 0;
  const activity =
    move.piece === 'k' ? -20 : 3 * (getCenterDistance(move.from) - getCenterDistance(move.to));
  const castlingBonus = move.isKingsideCastle() ? 70 : 0;
  return (
    capturedValue -
    1.1 * getExposedValue(move) +
    activity +
    castlingBonus +
    random.getInteger(0, 20)
  );
}

function continueLine(openingLine: string, random: Random): string {
  const chess = new Chess();
  openingLine.split(' ').forEach((san) => chess.move(san));
  while (!chess.isGameOver() && chess.moveNumber() * 2 <= MAX_PLY_COUNT) {
    const candidates = chess
      .moves({ verbose: true })
      .map((move) => ({ move, score: scoreMove(move, random) }));
    chess.move(
      candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best))
        .move,
    );
  }
  // The sample games end by resignation, agreement or flag, so no sequence ends on the board.
  return chess.history().slice(0, -1).join(' ');
}

const random = createRandom(1);
const sequences = OPENING_LINES.map((openingLine) => continueLine(openingLine, random));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(sequences, null, 2)}\n`);
