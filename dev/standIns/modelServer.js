import { setTimeout as sleep } from 'node:timers/promises';
import { Router } from 'express';
import { cannedAnswer } from './cannedAnswers.js';
import { modeForm, page } from './page.js';

const MODEL_MODES = {
  answer: 'Answer at once',
  slow: 'Answer word by word',
  hold: 'Pause halfway, until this is changed',
  cutOff: 'Run out of length halfway',
  errorFrame: 'Send an error halfway',
  silentEnd: 'End halfway without a word',
  dropConnection: 'Drop the connection halfway',
  down: 'Be down',
};

export const DONE = 'data: [DONE]\n\n';
export const frame = (data) => `data: ${JSON.stringify(data)}\n\n`;
export const choice = (delta, reason = null) =>
  frame({ choices: [{ delta, finish_reason: reason }] });
const finish = (reason) => choice({}, reason) + DONE;

const EARLY_ENDS = {
  cutOff: (res) => res.end(finish('length')),
  errorFrame: (res) => res.end(frame({ error: { code: 500, message: 'Set to fail' } })),
  silentEnd: (res) => res.end(),
  dropConnection: (res) => res.socket.end(),
};

/** `reply`, when set, replaces the canned answer. `open` counts the streams under way. */
export const createModelServer = () => ({
  mode: 'answer',
  reply: null,
  lastRequest: null,
  open: 0,
});

async function complete(model, request, res) {
  model.lastRequest = request;
  if (model.mode === 'down') return res.sendStatus(503);
  model.open += 1;
  res.on('close', () => (model.open -= 1)).type('text/event-stream');

  async function say(words) {
    for (const content of words) {
      res.write(choice({ content }));
      if (model.mode === 'slow') await sleep(50);
    }
  }

  const words = (model.reply ?? cannedAnswer(request.messages)).split(/(?<= )/);
  await say(words.splice(0, Math.ceil(words.length / 2)));
  while (model.mode === 'hold' && !res.closed) await sleep(20);
  if (!res.closed && model.mode in EARLY_ENDS) return EARLY_ENDS[model.mode](res);
  await say(words);
  return res.end(finish('stop'));
}

const settingsPage = ({ mode }) =>
  page(
    'Model',
    `<section><h2>Behaviour</h2><p>Answers are canned. Set ASSISTANT_URL to use a real model.</p>
${modeForm('/model/mode', MODEL_MODES, mode)}</section>`,
  );

export const modelRoutes = (model) =>
  Router()
    .post('/v1/chat/completions', (req, res) => complete(model, req.body, res))
    .get('/model', (req, res) => res.send(settingsPage(model)))
    .post('/model/mode', (req, res) => {
      model.mode = req.body.mode;
      res.redirect('/model');
    });
