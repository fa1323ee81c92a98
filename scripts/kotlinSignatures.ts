const KOTLIN_TYPES_BY_JAVA_TYPE: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

const JAVA_METHOD_PATTERN = /public abstract (.+?) (\w+)\((.*?)\);/g;
const KOTLIN_METHOD_PATTERN = /override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/g;

/** Lists, in Kotlin notation, the abstract methods of `javaSpec` that `kotlinModule` does not override. */
export function listMissingOverrides(
  javaSpec: string,
  kotlinModule: string,
): string[] {
  const overrides = listKotlinSignatures(kotlinModule);
  return listJavaSignatures(javaSpec).filter(
    signature => !overrides.includes(signature),
  );
}

function listJavaSignatures(source: string): string[] {
  return [...source.matchAll(JAVA_METHOD_PATTERN)].map(
    ([, returnType, name, parameters]) => {
      const parameterTypes = splitParameters(parameters).map(parameter =>
        convertJavaType(parameter.slice(0, parameter.lastIndexOf(' '))),
      );
      return formatSignature(name, parameterTypes, convertJavaType(returnType));
    },
  );
}

function listKotlinSignatures(source: string): string[] {
  return [...source.matchAll(KOTLIN_METHOD_PATTERN)].map(
    ([, name, parameters, returnType = 'Unit']) => {
      const parameterTypes = splitParameters(parameters).map(
        parameter => parameter.split(': ')[1],
      );
      return formatSignature(name, parameterTypes, returnType);
    },
  );
}

function splitParameters(parameters: string): string[] {
  return parameters
    .split(',')
    .map(parameter => parameter.trim())
    .filter(Boolean);
}

function convertJavaType(javaType: string): string {
  const typeName = javaType.replace('@Nullable ', '');
  const nullabilitySuffix = typeName === javaType ? '' : '?';
  return (KOTLIN_TYPES_BY_JAVA_TYPE[typeName] ?? typeName) + nullabilitySuffix;
}

function formatSignature(
  name: string,
  parameterTypes: string[],
  returnType: string,
): string {
  return `${name}(${parameterTypes.join(', ')}): ${returnType}`;
}
