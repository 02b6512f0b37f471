const ADD_ACTIONS = { reelWidths: 'addReelWidth', orderWidths: 'addOrderWidth' };

/** Opens the case's tool and enters the case, adding the list entries that it needs. */
export async function openCase(app, { tool, options, fields }) {
  await app.openTool(tool);
  for (const [name, value] of Object.entries(options)) await app.chooseOption(name, value);
  for (const [name, text] of Object.entries(fields)) {
    const addAction = ADD_ACTIONS[name.split('.')[0]];
    if (addAction && (await app.getField(name).count()) === 0) await app.pressAction(addAction);
    await app.getField(name).fill(text);
  }
}
