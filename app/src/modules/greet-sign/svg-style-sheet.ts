import { camelCase, type Styles, type XmlAST } from 'react-native-svg';

interface Rule {
  selectors: string[];
  styles: Styles;
}

const elementsIn = (element: XmlAST): XmlAST[] => [
  element,
  ...element.children.flatMap(child =>
    typeof child === 'string' ? [] : elementsIn(child),
  ),
];

const listed = (text: string, separator: string): string[] =>
  text.split(separator).map(item => item.trim());

function readRule(rule: string): Rule {
  const [selectors = '', declarations = ''] = rule.split('{');
  const styles: Styles = {};
  for (const declaration of listed(declarations, ';')) {
    const [property, value] = listed(declaration, ':');
    if (property && value) styles[camelCase(property)] = value;
  }
  return { selectors: listed(selectors, ','), styles };
}

/**
 * Design tools export a logo's colours as rules by class, which the parser
 * skips. react-native-svg/css reads them, but does not bundle for a browser.
 */
export function applyStyleSheet(drawing: XmlAST): XmlAST {
  const elements = elementsIn(drawing);
  const rules = elements
    .flatMap(({ tag, children }) => (tag === 'style' ? children : []))
    .join('')
    .replace(/\/\*[^]*?\*\//g, '')
    .split('}')
    .map(readRule);

  for (const { tag, props } of elements) {
    const classes = listed(String(props.class ?? ''), ' ');
    const names = [tag, ...classes.map(name => `.${name}`)];
    const styles: Styles = {};
    for (const rule of rules) {
      if (names.some(name => rule.selectors.includes(name)))
        Object.assign(styles, rule.styles);
    }
    props.style = Object.assign(styles, props.style);
  }
  return drawing;
}
