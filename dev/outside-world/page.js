/* global document */
const board = document.querySelector('main');
const problem = document.querySelector('[role=alert]');
let drawn = '';

async function redraw() {
  const html = await (await fetch('/dev/world')).text();
  // Redrawing what has not changed would drop a code that is selected for copying.
  if (html !== drawn) board.innerHTML = drawn = html;
}

board.addEventListener('click', async ({ target }) => {
  const { path, body } = target.dataset;
  if (!path) return;
  board.inert = true;
  try {
    const headers = { 'content-type': 'application/json' };
    const reply = await fetch(path, { method: 'POST', headers, body });
    problem.textContent = reply.ok ? '' : (await reply.json()).message;
    await redraw();
  } finally {
    board.inert = false;
  }
});

setInterval(redraw, 1000);
await redraw();
