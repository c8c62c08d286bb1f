import { readFileSync, statSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

import babel from '@babel/core'

const ENDINGS = ['', '.js', '.jsx', '/index.js']

const programs = new Map()

/** The Babel path of a source file's top level. */
export function programOf (file) {
  if (!programs.has(file)) {
    const options = { babelrc: false, configFile: false, parserOpts: { plugins: ['jsx'] } }
    babel.traverse(babel.parseSync(readFileSync(file, 'utf8'), options), {
      Program: program => { programs.set(file, program) }
    })
  }
  return programs.get(file)
}

function resolveOurs (source, importer) {
  if (source.startsWith('@adit/')) return createRequire(importer).resolve(source)
  if (!source.startsWith('.')) return undefined
  return ENDINGS.map(ending => path.resolve(path.dirname(importer), source + ending))
    .find(file => statSync(file, { throwIfNoEntry: false })?.isFile())
}

function definitionOfExport (source, name, importer) {
  const file = resolveOurs(source, importer)
  if (!file) return { library: source }

  const program = programOf(file)
  const exports = program.get('body').filter(statement => statement.isExportDeclaration())
  for (const statement of exports) {
    const { declaration, specifiers, source: from } = statement.node
    if (statement.isExportDefaultDeclaration() && name === 'default') {
      return definitionOf(statement.get('declaration'), file)
    }
    if (declaration && name in statement.get('declaration').getOuterBindingIdentifiers()) {
      return definitionOf(program.scope.getBinding(name).path, file)
    }
    const local = specifiers?.find(specifier => specifier.exported.name === name)?.local.name
    if (local && from) return definitionOfExport(from.value, local, file)
    if (local) return definitionOf(program.scope.getBinding(local).path, file)
  }
  return exports.filter(statement => statement.isExportAllDeclaration())
    .map(statement => definitionOfExport(statement.node.source.value, name, file))
    .find(Boolean)
}

/** Follows a name through constants, imports and re-exports, to `{ value, file }` in our code or to `{ library }`. */
export function definitionOf (value, file) {
  if (value.isImportSpecifier() || value.isImportDefaultSpecifier()) {
    return definitionOfExport(value.parent.source.value, value.node.imported?.name ?? 'default', file)
  }
  if (value.isVariableDeclarator() && value.get('id').isIdentifier() && value.node.init) {
    return definitionOf(value.get('init'), file)
  }
  const binding = value.isReferencedIdentifier() && value.scope.getBinding(value.node.name)
  return binding ? definitionOf(binding.path, file) : { value, file }
}
