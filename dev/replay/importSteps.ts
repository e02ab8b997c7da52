import { countPaired } from '@/domain/import/plan/planImport';
import { Refusal } from '@/domain/refusal';
import { chooseFile, importTrades, previewImport, readChosen } from '@/services/import/importFile';
import { previewUndo, undoImport } from '@/services/import/undoImport';

const UNWATCHED = { advance() {}, finish() {} };

/** Goes as far as the preview, with all accounts. `accept` then imports it. */
export async function previewFile(
  { phone, runner },
  bytes,
  answers = {},
  choices = {},
  monitor = UNWATCHED,
) {
  phone.documents.alwaysChoose(bytes);
  const remembered = await chooseFile(runner, monitor);
  const chosen = { ...remembered, answers: { ...remembered.answers, ...answers } };
  const reading = await readChosen(runner, chosen, monitor);
  if ('question' in reading) throw new Refusal(`The file needs its ${reading.question.about}.`);
  const [unread] = reading.unread;
  if (unread) throw new Refusal(`Row ${unread.number} cannot be read. ${unread.cause}`);

  const proposed = { source: chosen.file.format.name, parted: [], bringsBackDeleted: false };
  const request = { ...proposed, ...choices, trades: reading.trades };
  const preview = await previewImport(runner, request, monitor);
  return { preview, accept: (watcher = monitor) => importTrades(runner, chosen, preview, watcher) };
}

export const importSteps = {
  async import(app, { bytes, zone, dayFirst }) {
    const answers = { ...(zone && { zone }), ...(dayFirst !== undefined && { dayFirst }) };
    const { accept } = await previewFile(app, bytes, answers);
    const plan = await accept();
    return { added: plan.added.length, paired: countPaired(plan), known: plan.known.length };
  },

  async undoImport({ runner }) {
    await undoImport(runner, await previewUndo(runner, UNWATCHED), UNWATCHED);
  },
};
