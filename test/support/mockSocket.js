/** A WebSocket stand-in that a test drives from the server's side. */
export const createMockSocket = () => {
  const socket = {
    sentFrames: [],
    isClosed: false,

    send: (frame) => socket.sentFrames.push(JSON.parse(frame)),
    close() {
      socket.isClosed = true;
    },

    emitOpen: () => socket.onopen?.({ target: socket }),
    emitEvent: (event, data = null) =>
      socket.onmessage?.({ data: JSON.stringify({ event, data }) }),
    emitClose: (code = 1006) => socket.onclose?.({ code }),
  };
  return socket;
};
