// `node -r ./test/support/phoneCode.js` lets a Node script import the phone's store and face code,
// compiled as Metro compiles it. The server is left alone, so it runs as it does in production.
require('@babel/register')({ ignore: [/node_modules/, /\.mjs$/, './server', './rules'] })
