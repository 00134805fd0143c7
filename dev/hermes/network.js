// The VM has no sockets. This XMLHttpRequest prints each request, and the runner types its reply back in.
import { holdTimers } from './timers';

const sent = [];

class XMLHttpRequest {
  headers = {};
  status = 0;
  onloadend = null;

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  send(body) {
    const { method, url, headers } = this;
    const id = sent.push({ request: this, releaseTimers: holdTimers() }) - 1;
    print(`HERMES REQUEST ${JSON.stringify({ id, method, url, headers, body })}`);
  }
}

function hermesReply(id, { status, headers, text }) {
  const { request, releaseTimers } = sent[id];
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  Object.assign(request, { status, responseText: text, getAllResponseHeaders: () => lines.join('\r\n') });
  request.onloadend();
  releaseTimers();
}

Object.assign(globalThis, { XMLHttpRequest, hermesReply });
