import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../node_modules/expo-gl/common');

const nativeSource = readdirSync(SOURCE_DIRECTORY)
  .filter((fileName) => /^EXWebGL.*\.(def|cpp)$/.test(fileName))
  .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
  .join('\n');

const findNames = (pattern: RegExp) => [...nativeSource.matchAll(pattern)].map(([, name]) => name);

const METHOD_NAMES = findNames(/^NATIVE_(?:WEBGL2_)?METHOD\((\w+)/gm);
const UNIMPLEMENTED_METHODS = new Set(findNames(/^UNIMPL_NATIVE_METHOD\((\w+)/gm));
const CONSTANTS = Object.fromEntries(
  [...nativeSource.matchAll(/^GL_CONSTANT\((\w+)\)\D*(\d+)/gm)].map(([, name, value]) => [
    name,
    Number(value),
  ]),
);
const BLOCKING_METHOD = /^(get|is[A-Z](?!ontextLost)|readPixels|checkFramebufferStatus|finish)/;

// React Native defines `self` on a phone, and three's renderer needs it to dispose of itself.
Object.assign(globalThis, { self: globalThis });

interface GlObject {
  type: string;
  source: string;
}

/**
 * A GL context that draws nothing and records each call. Its methods are read from expo-gl's native
 * source, and one that expo-gl does not implement throws, as it does on a phone.
 */
export class RecordingGl {
  readonly context: WebGL2RenderingContext & { endFrameEXP: () => void };
  /** Created and not yet deleted. */
  readonly liveObjects = new Set<GlObject>();
  /** Once set, every call returns undefined, as on a destroyed native context. */
  isDestroyed = false;
  calls: { name: string; args: unknown[] }[] = [];

  constructor() {
    const methods = METHOD_NAMES.map((name) => [
      name,
      (...args: unknown[]) => this.handleCall(name, args),
    ]);
    this.context = { ...CONSTANTS, ...Object.fromEntries(methods) } as RecordingGl['context'];
  }

  countCalls(namePattern: RegExp): number {
    return this.calls.filter(({ name }) => namePattern.test(name)).length;
  }

  countDrawCalls(): number {
    return this.countCalls(/^draw(Arrays|Elements)/);
  }

  countBlockingCalls(): number {
    return this.countCalls(BLOCKING_METHOD);
  }

  countFrames(): number {
    return this.countCalls(/^endFrameEXP$/);
  }

  private handleCall(name: string, args: unknown[]): unknown {
    if (UNIMPLEMENTED_METHODS.has(name)) throw new Error(`expo-gl does not implement ${name}`);
    if (this.isDestroyed) return undefined;
    this.calls.push({ name, args });
    const target = args[0] as GlObject;

    if (name.startsWith('get')) return answerQuery(name, args);
    if (name.startsWith('create')) {
      const object = { type: name.slice('create'.length), source: '' };
      this.liveObjects.add(object);
      return object;
    }
    if (name.startsWith('delete')) this.liveObjects.delete(target);
    if (name === 'shaderSource') target.source = args[1] as string;
    if (name === 'attachShader') target.source += (args[1] as GlObject).source;
    return undefined;
  }
}

function answerQuery(name: string, [first, second]: unknown[]): unknown {
  const program = first as GlObject;
  switch (name) {
    case 'getParameter':
      if (first === CONSTANTS.VERSION) return 'OpenGL ES 3.0';
      return first === CONSTANTS.VIEWPORT || first === CONSTANTS.SCISSOR_BOX ? [0, 0, 1, 1] : 4096;
    case 'getProgramParameter':
      if (second === CONSTANTS.ACTIVE_UNIFORMS) return findVariables(program, 'uniform').length;
      if (second === CONSTANTS.ACTIVE_ATTRIBUTES) return findVariables(program, 'attribute').length;
      return true;
    case 'getActiveUniform':
      return findVariables(program, 'uniform')[second as number];
    case 'getActiveAttrib':
      return findVariables(program, 'attribute')[second as number];
    case 'getAttribLocation':
      return findVariables(program, 'attribute').findIndex((variable) => variable.name === second);
    case 'getUniformLocation':
      return { name: second };
    case 'getShaderPrecisionFormat':
      return { precision: 23 };
    case 'getProgramInfoLog':
    case 'getShaderInfoLog':
      return '';
    case 'getExtension':
      return null;
    default:
      return {};
  }
}

/** Reports each declared variable as active, so that three uploads it as it would to a driver. */
function findVariables(program: GlObject, qualifier: 'uniform' | 'attribute') {
  const pattern = new RegExp(`^\\s*${qualifier} (?:\\w+p )?(\\w+) (\\w+)(\\[\\w+\\])?;`, 'gm');
  const variables = [...program.source.matchAll(pattern)].map(
    ([, glslType, name, arraySuffix]) => ({
      name: arraySuffix ? `${name}[0]` : name,
      type: CONSTANTS[getTypeConstantName(glslType)],
      size: 1,
    }),
  );
  return [...new Map(variables.map((variable) => [variable.name, variable])).values()];
}

function getTypeConstantName(glslType: string): string {
  if (glslType === 'sampler2D') return 'SAMPLER_2D';
  return (/^(vec|mat)/.test(glslType) ? `FLOAT_${glslType}` : glslType).toUpperCase();
}
