// A worklet is copied to the camera's thread together with what it uses from outside. A plain function cannot be
// copied, and calling one there throws. Tests and the preview have one thread, so neither would notice.
import { definitionOf, programOf } from './definitions.mjs'

const WORKLET_LIBRARIES = ['react-native-reanimated', 'react-native-worklets']

const isWorklet = fn => Boolean(fn.node.body.directives?.some(directive => directive.value.value === 'worklet'))

const isSentBackToTheApp = use => use.listKey === 'arguments' && use.key === 0 &&
  use.parent.callee.name === 'scheduleOnRN'

function usesFromOutside (worklet) {
  const uses = []
  worklet.traverse({
    ReferencedIdentifier (use) {
      const binding = use.scope.getBinding(use.node.name)
      if (binding && binding.path !== worklet && !binding.path.isDescendant(worklet)) uses.push({ use, binding })
    }
  })
  return uses
}

function holdsPlainFunction ({ library, value, file }) {
  if (library) return !WORKLET_LIBRARIES.includes(library)
  if (value.isFunction()) return !isWorklet(value)
  if (value.isClass() || value.isImportNamespaceSpecifier()) return true
  if (value.isObjectProperty()) return holdsPlainFunction(definitionOf(value.get('value'), file))

  const holdsOne = parts => parts.some(part => holdsPlainFunction(definitionOf(part, file)))
  if (value.isObjectExpression()) return holdsOne(value.get('properties'))
  return value.isArrayExpression() && holdsOne(value.get('elements'))
}

function faultOf ({ use, binding }, worklet, file) {
  // The copy is taken at the worklet's own line, and a worklet is not hoisted.
  const isDefinedLater = binding.kind !== 'module' && binding.path.node.start > worklet.node.start &&
    binding.path.getFunctionParent() === worklet.getFunctionParent()
  if (isDefinedLater) return 'is defined below the worklet that uses it'
  if (isSentBackToTheApp(use)) return null

  const definition = definitionOf(binding.path, file)
  if (!definition) return 'is not exported from where it is imported'
  if (holdsPlainFunction(definition)) return 'is not a worklet'
  if (use.key === 'callee' && definition.value && !definition.value.isFunction()) return 'may not be a worklet'
  return null
}

/** One line for each thing that a worklet in the file uses but could not use on its own thread. */
export function findWorkletFaults (file) {
  const faults = []
  programOf(file).traverse({
    Function (fn) {
      if (!isWorklet(fn)) return
      for (const outside of usesFromOutside(fn)) {
        const fault = faultOf(outside, fn, file)
        const { name, loc } = outside.use.node
        if (fault) faults.push(`${file}:${loc.start.line}: ${name} ${fault}`)
      }
    }
  })
  return faults
}
