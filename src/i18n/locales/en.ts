import about from './en/about.json';
import addMoves from './en/addMoves.json';
import analysis from './en/analysis.json';
import app from './en/app.json';
import backup from './en/backup.json';
import banner from './en/banner.json';
import board from './en/board.json';
import budgets from './en/budgets.json';
import charts from './en/charts.json';
import chess from './en/chess.json';
import common from './en/common.json';
import diary from './en/diary.json';
import editor from './en/editor.json';
import faces from './en/faces.json';
import format from './en/format.json';
import gameDetail from './en/gameDetail.json';
import home from './en/home.json';
import insights from './en/insights.json';
import legal from './en/legal.json';
import paywall from './en/paywall.json';
import pgn from './en/pgn.json';
import play from './en/play.json';
import players from './en/players.json';
import replay from './en/replay.json';
import report from './en/report.json';
import result from './en/result.json';
import settings from './en/settings.json';
import verdict from './en/verdict.json';
import voice from './en/voice.json';

export default {
  about,
  addMoves,
  analysis,
  app,
  backup,
  banner,
  board,
  budgets,
  charts,
  chess,
  common,
  diary,
  editor,
  faces,
  format,
  gameDetail,
  home,
  insights,
  legal,
  paywall,
  pgn,
  play,
  players,
  replay,
  report,
  result,
  settings,
  verdict,
  voice,
};
