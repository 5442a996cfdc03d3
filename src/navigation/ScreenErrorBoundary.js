import { Component } from "react";
import { Page } from "../../components/Page.js";
import { FailureCard } from "../../components/QueryBoundary.js";
import { ScrollColumn } from "../../components/ScrollColumn.js";
import { town } from "../../domain/town.js";
import { clearStoredContent } from "../storage/contentRecords.js";

/** Confines a rendering error to its screen; navigation and the outbox keep working. */
class ScreenErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  // A stored item may be the cause, and would make every retry fail too.
  retryRendering = () => {
    clearStoredContent();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Page title={town.name}>
        <ScrollColumn>
          <FailureCard code="failed" onRetry={this.retryRendering} />
        </ScrollColumn>
      </Page>
    );
  }
}

/** A navigator's `screenLayout`. */
export function renderInErrorBoundary({ children }) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
