/** The routes whose replies never change in a soak. Most of its requests go to them. */
const STEADY = /health\/(db|cache|pubsub|storage|version|queue\/(?!functions))/;

/** Has the stand-in work out each of those once, which spares a Request and a Response each time. */
export function withSteadyReplies(send) {
  const replies = new Map();

  async function lastingReply(url: string, init: RequestInit) {
    const response = await send(url, init);
    const body = response.text();
    return { status: response.status, headers: new Headers(), text: () => body };
  }

  return (url: string, init: RequestInit) => {
    if (!STEADY.test(url)) return send(url, init);
    if (!replies.has(url)) replies.set(url, lastingReply(url, init));
    return replies.get(url);
  };
}
