const COOKIE = 'adit_message'
// Browsers and proxies give a header 4 KB, and a letter can take 9 bytes in one.
const LONGEST_MESSAGE = 300

/** Ends a POST: goes to `path`, which shows `message` once. */
export function redirectWith (reply, path, message) {
  return reply.setCookie(COOKIE, message.slice(0, LONGEST_MESSAGE).toWellFormed(), { maxAge: 60 }).redirect(path, 303)
}

export function takeMessage (request, reply) {
  const message = request.cookies[COOKIE]
  if (message) reply.clearCookie(COOKIE)
  return message
}
