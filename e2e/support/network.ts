/** The server handles the next request that matches `urlPattern`, and the page gets a network error. */
export function dropNextResponse(page, urlPattern) {
  return page.route(urlPattern, route => route.fetch().then(() => route.abort()), { times: 1 });
}
