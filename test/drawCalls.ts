/**
 * Replays the calls of a `RecordingGl` and returns the draw calls of its last frame. Each has its
 * arguments, the arguments last given for each uniform, and the pixels behind each sampler.
 */
function listDrawCalls({ calls, context }) {
  const uniformsByProgram = new Map();
  const texturesByUnit = new Map();
  const pixelsByTexture = new Map();
  let program;
  let textureUnit = 0;
  let pendingDrawCalls = [];
  let presentedDrawCalls = [];

  for (const { name, args } of calls) {
    if (name === 'useProgram') program = args[0];
    else if (name === 'activeTexture') textureUnit = args[0] - context.TEXTURE0;
    else if (name === 'bindTexture') texturesByUnit.set(textureUnit, args[1]);
    else if (name === 'texSubImage2D')
      pixelsByTexture.set(texturesByUnit.get(textureUnit), args.at(-1));
    else if (name.startsWith('uniform')) {
      const [location, ...values] = args;
      uniformsByProgram.set(program, {
        ...uniformsByProgram.get(program),
        [location.name]: values,
      });
    } else if (/^draw(Arrays|Elements)/.test(name)) {
      const uniforms = uniformsByProgram.get(program);
      const textures = new Map(texturesByUnit);
      const getPixels = (samplerName) =>
        pixelsByTexture.get(textures.get(uniforms[samplerName][0]));
      pendingDrawCalls.push({ args, uniforms, getPixels });
    } else if (name === 'endFrameEXP') {
      presentedDrawCalls = pendingDrawCalls;
      pendingDrawCalls = [];
    }
  }
  return presentedDrawCalls;
}

/** The draw calls of the last frame whose shaders declare `uniformName`. */
export function findDrawCalls(gl, uniformName) {
  return listDrawCalls(gl).filter(({ uniforms }) => uniformName in uniforms);
}
