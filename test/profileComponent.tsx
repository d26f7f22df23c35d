import {type ComponentType, Profiler, useId} from 'react';

/**
 * Wraps each instance of the component `module[exportName]` in a `Profiler`, until mocks are
 * restored. The returned mock is called once per instance and commit, with the instance's ID.
 */
export function profileComponent<ExportName extends string>(
  module: Record<ExportName, unknown>,
  exportName: ExportName,
): jest.Mock {
  const Component = module[exportName] as ComponentType;
  const onRender = jest.fn();

  function ProfiledComponent(props: object) {
    return (
      <Profiler id={useId()} onRender={onRender}>
        <Component {...props} />
      </Profiler>
    );
  }

  const components = module as Record<string, typeof ProfiledComponent>;
  jest
    .spyOn(components, exportName as string)
    .mockImplementation(ProfiledComponent);
  return onRender;
}
