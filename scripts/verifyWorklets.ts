// Fails if a worklet uses something that the UI thread lacks. Jest and the browser run worklets as
// ordinary functions, so neither can find these errors.
import { join, relative } from 'node:path';
import ts from 'typescript';

const REPOSITORY_ROOT = join(__dirname, '..');
const UI_THREAD_LIBRARIES = /node_modules\/(typescript|react-native-reanimated|react-native-worklets)\//;
/** The Babel plugin turns the functions passed to these into worklets. */
const WORKLET_CONSUMERS =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|scheduleOnUI|with(Timing|Spring|Decay))$/;
const GESTURE_CALLBACK_SETTER = /^Gesture\.[^]*\.on[A-Z]\w+$/;

const { config } = ts.readConfigFile(join(REPOSITORY_ROOT, 'tsconfig.json'), ts.sys.readFile);
const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, REPOSITORY_ROOT);
const program = ts.createProgram(fileNames, { ...options, incremental: false });
const checker = program.getTypeChecker();

function listDescendants(node: ts.Node, descendants: ts.Node[] = []): ts.Node[] {
  node.forEachChild((child) => {
    if (ts.isTypeNode(child)) return;
    descendants.push(child);
    listDescendants(child, descendants);
  });
  return descendants;
}

function getCalleeText({ parent }: ts.Node): string {
  return ts.isCallExpression(parent) ? parent.expression.getText() : '';
}

function isWorklet(node: ts.Node): node is ts.FunctionLikeDeclaration {
  if (!ts.isFunctionDeclaration(node) && !ts.isArrowFunction(node) && !ts.isFunctionExpression(node))
    return false;
  if (node.body && ts.isBlock(node.body) && node.body.statements[0]?.getText() === "'worklet';") return true;
  return WORKLET_CONSUMERS.test(getCalleeText(node)) || GESTURE_CALLBACK_SETTER.test(getCalleeText(node));
}

function findDeclaration(identifier: ts.Identifier): ts.Declaration | undefined {
  const symbol = ts.isShorthandPropertyAssignment(identifier.parent)
    ? checker.getShorthandAssignmentValueSymbol(identifier.parent)
    : checker.getSymbolAtLocation(identifier);
  const isImported = symbol && symbol.flags & ts.SymbolFlags.Alias;
  return (isImported ? checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
}

function findProblem(identifier: ts.Identifier, worklet: ts.FunctionLikeDeclaration): string | null {
  const declaration = findDeclaration(identifier);
  if (!declaration || ts.findAncestor(declaration.parent, (node) => node === worklet)) return null;
  const { parent } = identifier;
  const declarationFile = declaration.getSourceFile();
  if (UI_THREAD_LIBRARIES.test(declarationFile.fileName)) return null;

  // The plugin copies each captured value where the worklet is defined, also for a JavaScript-thread gesture.
  const isVariable = ts.isVariableDeclaration(declaration);
  const isCaptured = isVariable || ts.isFunctionDeclaration(declaration);
  if (isVariable && declaration.parent.flags & ts.NodeFlags.Let)
    return 'is a variable that can change after it is copied';
  const isDefinedLater = declarationFile === worklet.getSourceFile() && declaration.pos >= worklet.pos;
  const isHoisted = ts.isFunctionDeclaration(declaration) && !isWorklet(declaration);
  if (isCaptured && isDefinedLater && !isHoisted) return 'is defined after the worklet';

  if (getCalleeText(worklet).includes('.runOnJS(true)')) return null;
  if (isCaptured && identifier.pos < worklet.body!.pos) return 'is not available to a default parameter';
  const isScheduled = getCalleeText(identifier) === 'scheduleOnRN';
  if (isScheduled || checker.getTypeAtLocation(identifier).getCallSignatures().length === 0) return null;
  const definition = isVariable ? declaration.initializer : declaration;
  if (definition && isWorklet(definition)) return null;
  // A function that arrives as a parameter or a property cannot be traced.
  const isCalled = ts.isCallExpression(parent) && parent.expression === identifier;
  const isKnownFunction =
    (isCaptured && (isCalled || ts.isFunctionLike(definition))) || ts.isMethodDeclaration(declaration);
  return isKnownFunction ? 'is not a worklet' : null;
}

function listProblems(worklet: ts.FunctionLikeDeclaration): string[] {
  const file = worklet.getSourceFile();
  return listDescendants(worklet)
    .filter(ts.isIdentifier)
    .filter((identifier) => identifier !== worklet.name)
    .flatMap((identifier) => {
      const problem = findProblem(identifier, worklet);
      const lineNumber = file.getLineAndCharacterOfPosition(identifier.getStart()).line + 1;
      return problem
        ? [`${relative(REPOSITORY_ROOT, file.fileName)}:${lineNumber} ${identifier.text} ${problem}`]
        : [];
    });
}

const worklets = fileNames.flatMap((name) => listDescendants(program.getSourceFile(name)!)).filter(isWorklet);
const problems = worklets.flatMap(listProblems);
if (problems.length > 0)
  throw new Error(`worklets use values that the UI thread lacks:\n${problems.join('\n')}`);
console.log(`verified ${worklets.length} worklets`);
