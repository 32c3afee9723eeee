const MODES = ['success', 'delay', 'refusal', 'outage'];

async function requestJson(path, body) {
  const response = await fetch(path, body && { method: 'POST', body: JSON.stringify(body) });
  return response.json();
}

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function renderModes(modesBySimulator) {
  const rows = Object.entries(modesBySimulator).map(([simulator, currentMode]) => {
    const buttons = MODES.map(mode => {
      const onclick = () => requestJson('/control/modes', { [simulator]: mode }).then(renderModes);
      return createElement(
        'button',
        { className: 'chip', ariaPressed: mode === currentMode, onclick },
        mode,
      );
    });
    return createElement(
      'div',
      { className: 'row wrap' },
      createElement('span', {}, simulator),
      ...buttons,
    );
  });
  document.getElementById('modes').replaceChildren(...rows);
}

let renderedMessageCount = 0;

async function refreshMessages() {
  const messages = await requestJson('/control/messages');
  if (messages.length === renderedMessageCount) return;
  renderedMessageCount = messages.length;
  const rows = messages
    .slice(0, 30)
    .map(({ recipient, code, text, receivedAt }) =>
      createElement(
        'article',
        {},
        createElement('b', {}, `${recipient} `),
        code ? createElement('span', { className: 'tag' }, code) : '',
        createElement('small', {}, ` ${new Date(receivedAt).toLocaleTimeString()}`),
        createElement('p', { className: 'muted', dir: 'auto' }, text),
      ),
    );
  document.getElementById('messages').replaceChildren(...rows);
}

document.addEventListener('submit', async event => {
  event.preventDefault();
  const form = event.target;
  const fields = [...form.querySelectorAll('input')].map(input => [
    input.name,
    input.type === 'number' ? input.valueAsNumber : input.value,
  ]);
  form.querySelector('output').value = JSON.stringify(
    await requestJson(form.action, Object.fromEntries(fields)),
  );
});

document.getElementById('instructions').textContent = await requestJson('/control/instructions');
renderModes(await requestJson('/control/modes'));
await refreshMessages();
setInterval(refreshMessages, 1000);
