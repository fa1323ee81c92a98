import type {EventStreamTransport} from './EventStreamTransport';

/** React Native's `fetch` cannot stream a reply, and its XMLHttpRequest can. */
export const xhrEventStreamTransport: EventStreamTransport = {
  open({url, headers, onText, onClose}) {
    const request = new XMLHttpRequest();
    let readLength = 0;
    request.open('GET', url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.onprogress = () => {
      const chunk = request.responseText.slice(readLength);
      readLength += chunk.length;
      onText(chunk);
    };
    request.onload = () => onClose(request.status);
    request.onerror = () => onClose(0);
    request.send();
    return {close: () => request.abort()};
  },
};
