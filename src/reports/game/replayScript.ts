/**
 * Runs in the reader's browser and steps through the frames that `buildReplayCard` embeds.
 * It is a string because Hermes cannot serialize a function.
 */
export const REPLAY_SCRIPT = `
{
  const getElement = (id) => document.getElementById(id);
  const frames = JSON.parse(getElement('frames').textContent);
  const lastFrameIndex = frames.length - 1;
  let frameIndex = lastFrameIndex;
  let timeoutId;

  function createSprite([id, column, row]) {
    const element = document.createElementNS('http://www.w3.org/2000/svg', 'use');
    element.setAttribute('href', '#' + id);
    element.setAttribute('x', column);
    element.setAttribute('y', row);
    return element;
  }

  function renderFrame(frame) {
    document.querySelector('#replay .sprites')?.replaceChildren(...frame.sprites.map(createSprite));
    getElement('caption').textContent = frame.caption;
    getElement('scrubber').value = frameIndex;
    for (const side of ['white', 'black']) {
      getElement(side + '-clock').textContent = frame.clocks[side];
      getElement(side + '-clock').classList.toggle('active', side === frame.activeSide);
    }
    for (const element of document.querySelectorAll('[data-ply]')) {
      element.classList.toggle('selected', Number(element.dataset.ply) === frameIndex);
    }
  }

  function renderToggle(isPlaying) {
    const visibleButton = getElement(isPlaying ? 'pause' : 'play');
    const hiddenButton = getElement(isPlaying ? 'play' : 'pause');
    visibleButton.hidden = false;
    if (document.activeElement === hiddenButton) visibleButton.focus({ preventScroll: true });
    hiddenButton.hidden = true;
  }

  function showFrame(index, shouldPlay = false) {
    clearTimeout(timeoutId);
    frameIndex = Math.max(0, Math.min(index, lastFrameIndex));
    const isPlaying = shouldPlay && frameIndex < lastFrameIndex;
    renderFrame(frames[frameIndex]);
    renderToggle(isPlaying);
    if (isPlaying) {
      timeoutId = setTimeout(() => showFrame(frameIndex + 1, true), frames[frameIndex].durationMs);
    }
  }

  const actions = {
    first: () => showFrame(0),
    previous: () => showFrame(frameIndex - 1),
    play: () => showFrame(frameIndex === lastFrameIndex ? 0 : frameIndex, true),
    pause: () => showFrame(frameIndex),
    next: () => showFrame(frameIndex + 1),
    last: () => showFrame(lastFrameIndex),
  };
  const keyActions = { ArrowLeft: actions.previous, ArrowRight: actions.next };

  for (const [id, action] of Object.entries(actions)) {
    getElement(id).addEventListener('click', action);
  }
  getElement('scrubber').addEventListener('input', (event) => showFrame(Number(event.target.value)));
  document.addEventListener('keydown', (event) => {
    if (event.key in keyActions && !event.altKey && !event.metaKey) {
      event.preventDefault();
      keyActions[event.key]();
    }
  });
  for (const button of document.querySelectorAll('button[data-ply]')) {
    button.disabled = false;
    button.addEventListener('click', () => {
      showFrame(Number(button.dataset.ply));
      getElement('replay').scrollIntoView({ block: 'nearest' });
    });
  }
  getElement('controls').hidden = false;
  showFrame(lastFrameIndex);
}
`;
